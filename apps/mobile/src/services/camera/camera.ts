import type { ComponentType, Ref } from 'react';

/** A temporary JPEG of at most 1024 px on its long side. Whoever receives it deletes it. */
export interface Photo {
  uri: string;
  appendToForm(form: FormData, fieldName: string): void;
  deleteFile(): void;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** `takePhoto` must not be called before this. */
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Shows the system's prompt if it still can. Resolves to true when the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** The live picture of the back camera. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Opens the system's picker, which needs no permission. Resolves to null when the user cancels. */
  pickPhoto(): Promise<Photo | null>;
  /** Deletes every photo left in the cache, as by a process that ended during a scan. */
  deleteTemporaryFiles(): void;
}
