// Reads and checks the settings of a phone build. docs/phones.md lists them.
const setting = (name) => process.env[name]?.trim() || undefined;

/** The backend's address, given with or without `/api`. */
function apiUrl() {
  const build = setting('PSF_BUILD') ?? 'development';
  const isRelease = build !== 'development';
  const given = setting('PSF_API_URL');
  if (!given && !isRelease) return 'http://localhost:4000/api';

  const url = URL.canParse(given) ? new URL(given) : null;
  const isPlainAddress =
    /^https?:$/.test(url?.protocol) &&
    /^(\/api)?\/*$/.test(url.pathname) &&
    !(url.username || url.password || url.search || url.hash);
  if (!isPlainAddress) {
    throw new Error(
      "Set PSF_API_URL to the backend's address, such as https://field.example.com"
    );
  }
  if (isRelease && url.protocol !== 'https:') {
    throw new Error(
      `PSF_API_URL must start with https:// in a ${build} build.`
    );
  }
  return `${url.origin}/api`;
}

/** Null for a build without crash reports. */
function firebaseFiles() {
  const android = setting('GOOGLE_SERVICES_JSON');
  const ios = setting('GOOGLE_SERVICE_INFO_PLIST');
  if (android && ios) return { android, ios };
  if (!android && !ios) return null;
  throw new Error(
    'Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST, or neither.'
  );
}

module.exports = { apiUrl, firebaseFiles, setting };
