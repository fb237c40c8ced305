import './panel.css';

import type { Root } from 'react-dom/client';

import { Panel } from './Panel';

export function renderPanel(root: Root): void {
  root.render(<Panel />);
}
