import { readFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { GeoidLoader } from './GeoidLoader';

it('tries again after a failure, then reads the file once', async () => {
  const readGeoidFile = vi
    .fn(() => readFile('assets/geoid/jpgeo2024.bin'))
    .mockRejectedValueOnce(new Error('offline'));
  const loader = new GeoidLoader(readGeoidFile);
  await expect(loader.loadModel()).rejects.toThrow('geoidUnavailable');
  const [model] = await Promise.all([loader.loadModel(), loader.loadModel()]);
  expect(loader.model.getValue()).toBe(model);
  expect(readGeoidFile).toHaveBeenCalledTimes(2);
});
