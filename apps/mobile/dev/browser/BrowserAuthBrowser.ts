import type { AuthBrowser } from '../../src/services/googleCalendar/authBrowser';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Opens the fake Google's consent page in a popup, which posts its result instead of redirecting. */
export class BrowserAuthBrowser implements AuthBrowser {
  openAuthSession(url: string, returnUrl: string): Promise<string | null> {
    const popup = window.open(`${url}&response_mode=web_message`, '_blank', 'width=420,height=640');
    if (!popup) return Promise.reject(new Error('window.open was blocked'));

    return new Promise((resolve) => {
      let resultUrl: string | null = null;
      const handleMessage = ({ source, data }: MessageEvent<string>) => {
        if (source !== popup) return;
        resultUrl = `${returnUrl}?${data}`;
        popup.close();
      };
      const interval = setInterval(() => {
        if (!popup.closed) return;
        clearInterval(interval);
        window.removeEventListener('message', handleMessage);
        resolve(resultUrl);
      }, CLOSE_POLL_INTERVAL_MS);
      window.addEventListener('message', handleMessage);
    });
  }
}
