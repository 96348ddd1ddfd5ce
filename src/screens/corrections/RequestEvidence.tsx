import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import type { GeneralRequest } from '@lerem/core/api/requests';
import { punchesOf } from '@lerem/core/sync/merge';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SectionTitle } from '../../components/text/SectionTitle';
import { useEvidence } from '../../hooks/useEvidence';
import { useFormat } from '../../hooks/useFormat';
import { failureMessage } from '../../i18n/messages';
import { Changes } from './Changes';
import { Comparison } from './Comparison';
import { Faces } from './Faces';

/** What a correction would change, and the photos that bear on a request. */
export function RequestEvidence({ request }: { request: GeneralRequest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, failure, offline, refresh } = useEvidence(request.id);
  if (!data) {
    return failure || offline ? (
      <Notice
        icon={FileSearch}
        tone="waiting"
        title={t('evidence.unloaded')}
        body={failureMessage(failure ?? { code: 'offline' })}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
    ) : (
      <Skeleton />
    );
  }

  const { before, after, photos, reference } = data;
  const [added] = request.correction?.add ?? [];
  const disputed = photos.map(({ punchId, photo }) => {
    // A refused attempt never became a punch; the correction adds it.
    const punch = punchesOf(before).find(({ id }) => id === punchId);
    const words = punch
      ? [
          t(`punchKind.${punch.kind}`),
          format.time(punch.deviceTime, punch.timezone),
        ]
      : [t(added ? `punchKind.${added.kind}` : 'punch.faceCheck')];
    return { id: punchId, uri: photo, caption: format.list(words) };
  });
  const caption = t(
    request.correction ? 'evidence.reference' : 'evidence.newReference',
  );
  const enrolled = reference ? [{ uri: reference, caption }] : [];
  return (
    <>
      {disputed.length + enrolled.length > 0 && (
        <SectionTitle>{t('punch.faceCheck')}</SectionTitle>
      )}
      {disputed.map(face => (
        <Faces key={face.id} faces={[face, ...enrolled]} />
      ))}
      {disputed.length === 0 && reference ? <Faces faces={enrolled} /> : null}
      {request.correction && (
        <>
          <SectionTitle>{t('evidence.changes')}</SectionTitle>
          <Changes correction={request.correction} days={after} />
          <Comparison
            before={before}
            after={after}
            applied={request.status === 'approved'}
          />
        </>
      )}
    </>
  );
}
