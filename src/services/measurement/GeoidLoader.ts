import { AppError } from '@/domain/AppError';
import { createGeoidModel, type GeoidModel } from '@/domain/geodesy/geoid';
import { createObservable } from '../observable';

/** Holds the compressed geoid file in memory, so that heights need no network once it has loaded. */
export class GeoidLoader {
  readonly model = createObservable<GeoidModel | undefined>(undefined);
  private loading: Promise<GeoidModel> | undefined;

  constructor(private readonly readFile: () => Promise<Uint8Array>) {}

  /** Reads the file once. After a failure, the next call tries again. */
  loadModel(): Promise<GeoidModel> {
    this.loading ??= this.readFile()
      .then((file) => {
        const model = createGeoidModel(file);
        this.model.setValue(model);
        return model;
      })
      .catch((cause: unknown) => {
        this.loading = undefined;
        throw new AppError('coordinates:geoidUnavailable', {}, { cause });
      });
    return this.loading;
  }
}
