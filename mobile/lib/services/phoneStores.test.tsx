import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { fileStore } from './files/fileStore';
import { keyValue } from './keyValue/keyValue';
import { secretStore } from './secrets/secretStore';
import {
  fileStoreContract,
  keyValueContract,
  secretStoreContract,
} from './testing/storeContracts';

const runner = { test, expect };

describe('records', () => {
  keyValueContract(runner, keyValue);

  test('a failed write or read rejects', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(keyValue.set('k', 'v')).rejects.toThrow('SQLITE_FULL');
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big'));
    await expect(keyValue.getMany(['k'])).rejects.toThrow('Row too big');
  });
});

describe('secrets', () => {
  secretStoreContract(runner, secretStore);

  test('stay on this device, and are readable behind the lock screen', async () => {
    await secretStore.set('token', 't');
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('token', 't', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('files', () => {
  function shoot(text) {
    const file = new File(Paths.cache, 'shot.jpg');
    file.write(text);
    return file.uri;
  }

  /** Dies at one of the steps that the native write and move are made of. */
  function dieAtStep(last) {
    const { write, moveSync } = File.prototype;
    let count = 0;
    const step = () => {
      count += 1;
      if (count > last) throw new Error('killed');
    };
    jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
      write.call(this, text.slice(0, 1));
      step();
      write.call(this, text);
    });
    jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (to) {
      step();
      if (to.exists) to.delete();
      step();
      moveSync.call(this, to);
    });
    return () => {
      File.prototype.write.mockRestore();
      File.prototype.moveSync.mockRestore();
    };
  }

  async function interruptedWrite(text, step) {
    const revive = dieAtStep(step);
    await expect(fileStore.writeText('r', text)).rejects.toThrow('killed');
    revive();
  }

  fileStoreContract(runner, fileStore, shoot);

  test('a photo leaves the cache for the documents folder', async () => {
    const temporaryUri = shoot('jpeg');
    await fileStore.importPhoto(temporaryUri, 'q.jpg');
    const uri = new File(Paths.document, 'outbox', 'q.jpg').uri;

    expect(new File(temporaryUri).exists).toBe(false);
    expect(await fileStore.viewUri('q.jpg')).toBe(uri);
    expect(await fileStore.uploadPart('q.jpg')).toEqual({
      uri,
      name: 'q.jpg',
      type: 'image/jpeg',
    });
    await fileStore.remove('q.jpg');
  });

  const STEPS = [0, 1, 2, 3, 4];

  test.each(STEPS)(
    'a first write killed at step %i leaves no half',
    async (step) => {
      await interruptedWrite('first', step);
      expect([null, 'first']).toContain(await fileStore.readText('r'));
      await fileStore.remove('r');
    }
  );

  test.each(STEPS.flatMap((a) => STEPS.map((b) => [a, b])))(
    'rewrites killed at steps %i and %i leave one whole version',
    async (firstStep, secondStep) => {
      await fileStore.writeText('r', 'first');
      await interruptedWrite('second', firstStep);
      const survivor = await fileStore.readText('r');
      expect(['first', 'second']).toContain(survivor);

      await interruptedWrite('third', secondStep);
      expect([survivor, 'third']).toContain(await fileStore.readText('r'));
      expect(await fileStore.list()).toEqual(['r']);

      await fileStore.remove('r');
      expect(new Directory(Paths.document, 'outbox').list()).toEqual([]);
    }
  );
});
