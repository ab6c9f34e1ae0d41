const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', mark: '%PDF' };
const ZIP = {
  mimeType: 'application/zip',
  UTI: 'public.zip-archive',
  mark: 'PK\x03\x04',
};
const WORKBOOK = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
  mark: ZIP.mark,
};
const CSV = {
  mimeType: 'text/csv',
  UTI: 'public.comma-separated-values-text',
  // The backend's begin with a byte order mark.
  mark: '\xEF\xBB\xBF',
};
const BY_EXTENSION = new Map([
  ['zip', ZIP],
  ['xlsx', WORKBOOK],
  ['csv', CSV],
]);

/** How many bytes tell a file's type. */
export const MARK_LENGTH = 4;

export const fileTypeOf = (name: string) =>
  BY_EXTENSION.get(name.split('.').at(-1) ?? '') ?? PDF;

/** A Wi-Fi login page also comes with a 200. */
export const startsAsNamed = (name: string, start: Uint8Array) =>
  String.fromCharCode(...start).startsWith(fileTypeOf(name).mark);

export const readRefusal = async (reply: Response) => ({
  status: reply.status,
  body: (await reply.json().catch(() => null)) as unknown,
});
