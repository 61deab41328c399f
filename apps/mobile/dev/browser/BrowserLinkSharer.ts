import type { LinkSharer } from '../../src/services/sharing/linkSharer';

export class BrowserLinkSharer implements LinkSharer {
  copyLink(url: string): Promise<void> {
    return navigator.clipboard.writeText(url);
  }

  /** Opens `url` as its recipient would, because desktop browsers can lack a share sheet. */
  shareLink(url: string): Promise<void> {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  }
}
