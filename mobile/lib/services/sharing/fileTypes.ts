const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', mark: '%PDF' };
const ZIP = {
  mimeType: 'application/zip',
  UTI: 'public.zip-archive',
  mark: 'PK\x03\x04',
};

/** How many bytes tell a file's type. */
export const MARK_LENGTH = 4;

export const fileTypeOf = (name: string) => (name.endsWith('.zip') ? ZIP : PDF);

/** A Wi-Fi login page also comes with a 200. */
export const startsAsNamed = (name: string, start: Uint8Array) =>
  String.fromCharCode(...start) === fileTypeOf(name).mark;

export const readRefusal = async (reply: Response) => ({
  status: reply.status,
  body: (await reply.json().catch(() => null)) as unknown,
});
