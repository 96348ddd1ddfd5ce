import { createRoot } from 'react-dom/client';
import { Workbench } from './panel/Workbench';
import { loadFonts } from './system/fonts';

await loadFonts();
createRoot(document.getElementById('workbench')!).render(<Workbench />);
