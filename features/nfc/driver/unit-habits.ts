import type { Upload, UploadForm } from '../protocol/upload';

/** What casts have found out about one unit. It lasts until the app closes. */
export class UnitHabits {
  /** Whether the refresh that should answer at the end does so. */
  answersAtEnd = true;
  /** In the order of their refusals. */
  refusedForms: UploadForm[] = [];

  /** The first of `uploads` that it has never refused, or else the one that it refused longest ago. */
  likeliest(uploads: Upload[]): Upload | undefined {
    const rank = ({ form }: Upload): number => this.refusedForms.lastIndexOf(form);
    return uploads.find((upload) => uploads.every((other) => rank(upload) <= rank(other)));
  }
}
