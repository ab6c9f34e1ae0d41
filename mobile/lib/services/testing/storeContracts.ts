// What the phone's stores and the browser's must both do. Each function takes
// its runner's `test` and `expect`.

const AWKWARD_TEXT = 'Doña "Ana" 🚪\n\\ end';

export function secretStoreContract({ test, expect }, store) {
  test('keeps, replaces and removes a value', async () => {
    expect(await store.get('a.1')).toBeNull();
    await store.set('a.1', 'first');
    await store.set('a.1', AWKWARD_TEXT);
    expect(await store.get('a.1')).toBe(AWKWARD_TEXT);
    await store.remove('a.1');
    await store.remove('a.1');
    expect(await store.get('a.1')).toBeNull();
  });
}

export function keyValueContract({ test, expect }, store) {
  secretStoreContract({ test, expect }, store);

  test('lists keys, and reads many in the order asked', async () => {
    await store.set('x', '1');
    await store.set('y', '2');
    expect([...(await store.keys())].sort()).toEqual(['x', 'y']);
    expect(await store.getMany(['y', 'gone', 'x'])).toEqual(['2', null, '1']);
    expect(await store.getMany([])).toEqual([]);
  });
}

/** `shoot` makes a temporary file holding the text, and returns its address. */
export function fileStoreContract({ test, expect }, files, shoot) {
  test('adopts a photo and returns its SHA-256', async () => {
    expect(await files.importPhoto(shoot('abc'), 'p.jpg')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
    );
    expect(await files.list()).toEqual(['p.jpg']);
    expect(await files.readText('p.jpg')).toBe('abc');
    await files.remove('p.jpg');
  });

  test('copies a photo over half of one, and copies nothing for one that is gone', async () => {
    await files.importPhoto(shoot('abc'), 'p.jpg');
    await files.importPhoto(shoot('a'), 'copy.jpg');
    await files.copy('p.jpg', 'copy.jpg');
    await files.copy('gone', 'none.jpg');
    expect((await files.list()).sort()).toEqual(['copy.jpg', 'p.jpg']);
    await files.remove('p.jpg');
    expect(await files.readText('copy.jpg')).toBe('abc');
    await files.remove('copy.jpg');
  });

  test('replaces text whole', async () => {
    await files.writeText('a.json', 'a much longer first version');
    await files.writeText('a.json', AWKWARD_TEXT);
    expect(await files.readText('a.json')).toBe(AWKWARD_TEXT);
    expect(await files.list()).toEqual(['a.json']);
    await files.remove('a.json');
    expect(await files.list()).toEqual([]);
  });

  test('gives null for a file that is gone, and removes it quietly', async () => {
    await files.remove('gone');
    expect(await files.readText('gone')).toBeNull();
    expect(await files.uploadPart('gone')).toBeNull();
    expect(await files.viewUri('gone')).toBeNull();
  });
}
