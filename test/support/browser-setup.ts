import { execSync } from 'node:child_process';

/** Jest calls this once, and only when a browser test is selected. */
export default function buildPreview(): void {
  execSync('npm run build:preview', { stdio: 'inherit' });
}
