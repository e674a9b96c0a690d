import { App } from '@item-sharing/mobile/App';
import { createRoot } from 'react-dom/client';
import './page.css';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
