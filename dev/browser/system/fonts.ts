const FILES = import.meta.glob<string>('../../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Each file becomes the family of its own name, as it does on a phone. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FILES).map(async ([path, url]) => {
      const family = path.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
