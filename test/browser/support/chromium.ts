import which from 'which';

const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', MACOS_CHROME_PATH];

// Chromium reads only the last --disable-features flag, so this list repeats the features that Playwright disables
// to keep tests deterministic and off the network.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // Each new window would load the address bar's popups, which doubles the CPU time of a short test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [`--disable-features=${DISABLED_FEATURES.join()}`, ...extraArguments],
  };
}
