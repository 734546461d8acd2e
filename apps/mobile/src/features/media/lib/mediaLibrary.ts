import { createStore } from "zustand/vanilla";
import type { Api } from "@/api/api";
import { TIMEOUT_MS } from "@/api/transport";
import type { Files } from "@/device/types";
import {
  getFileName,
  getImageUrl,
  getMediaKey,
  getMediaKeyOfFile,
  type MediaImageId,
  type MediaSize,
} from "./mediaUrls";

const DIRECTORY = "images";
const DOWNLOAD_CONCURRENCY = 4;
const MAX_CONSECUTIVE_FAILURES = 8;
const PROGRESS_INTERVAL_MS = 250;
const SIZES_BY_PREFERENCE: readonly MediaSize[] = ["medium", "large", "thumbnail"];

export interface MediaProgress {
  downloadedCount: number;
  totalCount: number;
  /** Set when the last run could not download every image. */
  errorMessage: string | null;
}

/** Resolves when `download` settles, or after `TIMEOUT_MS`. The platform's timeout is longer. */
function waitForDownload(download: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, TIMEOUT_MS);
    void Promise.allSettled([download]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** The images that are kept in the app's own storage, which the system never clears. */
export class MediaLibrary {
  readonly progress = createStore<MediaProgress>(() => ({
    downloadedCount: 0,
    totalCount: 0,
    errorMessage: null,
  }));
  private readonly downloadByFileName = new Map<string, Promise<void>>();
  private readonly failedFileNames = new Set<string>();
  private runId = 0;
  private isPaused = false;

  private constructor(
    private readonly api: Pick<Api, "resolveUrl">,
    private readonly files: Files,
    private readonly fileNames: Set<string>,
  ) {}

  static async open(api: Pick<Api, "resolveUrl">, files: Files): Promise<MediaLibrary> {
    // An unreadable directory counts as empty; the downloads then report the failure.
    const fileNames = await files.listFileNames("documents", DIRECTORY).catch(() => []);
    return new MediaLibrary(api, files, new Set(fileNames));
  }

  /** Returns the stored file if there is one in `size`, and the server's URL otherwise. */
  getUri(url: string, size: MediaSize): string {
    const mediaKey = getMediaKey(url);
    if (!mediaKey) return this.api.resolveUrl(url);
    const image = { mediaKey, size };
    return this.getFileUri(image) ?? this.api.resolveUrl(getImageUrl(image));
  }

  /** Returns a stored file of the image at `url`, in `size` if possible, or null. */
  getStoredUri(url: string, size: MediaSize): string | null {
    const mediaKey = getMediaKey(url);
    if (!mediaKey) return null;
    for (const candidateSize of [size, ...SIZES_BY_PREFERENCE]) {
      const uri = this.getFileUri({ mediaKey, size: candidateSize });
      if (uri) return uri;
    }
    return null;
  }

  /**
   * Returns the image as a `data:` URI, downloading it if needed. If that fails, it returns
   * another stored size, or null.
   */
  async getDataUri(url: string, size: MediaSize): Promise<string | null> {
    const mediaKey = getMediaKey(url);
    if (mediaKey && !this.isPaused) await waitForDownload(this.downloadImage({ mediaKey, size }));
    const uri = this.getStoredUri(url, size);
    const base64 = uri && (await this.files.readBase64(uri).catch(() => null));
    return base64 && `data:image/jpeg;base64,${base64}`;
  }

  /** Reports how many of `images` are stored, and returns the others. */
  measureProgress(images: readonly MediaImageId[]): MediaImageId[] {
    const missingImages = images.filter((image) => !this.fileNames.has(getFileName(image)));
    this.progress.setState({
      downloadedCount: images.length - missingImages.length,
      totalCount: images.length,
    });
    return missingImages;
  }

  /** Downloads the missing `images`. Replaces any earlier run, and never rejects. */
  async downloadImages(images: readonly MediaImageId[]): Promise<void> {
    const runId = ++this.runId;
    this.isPaused = false;
    const hasFailed = (image: MediaImageId): number =>
      Number(this.failedFileNames.has(getFileName(image)));
    // Images that failed before go last, so that they cannot block the rest.
    const missingImages = this.measureProgress(images).sort(
      (first, second) => hasFailed(first) - hasFailed(second),
    );
    const queue = missingImages.values();
    let downloadedCount = images.length - missingImages.length;
    let consecutiveFailureCount = 0;
    let reportedAt = 0;

    const runWorker = async (): Promise<void> => {
      for (const image of queue) {
        if (runId !== this.runId || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) return;
        try {
          await this.downloadImage(image);
          downloadedCount += 1;
          consecutiveFailureCount = 0;
        } catch {
          this.failedFileNames.add(getFileName(image));
          consecutiveFailureCount += 1;
        }
        if (runId === this.runId && Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
          reportedAt = Date.now();
          this.progress.setState({ downloadedCount });
        }
      }
    };
    await Promise.all(Array.from({ length: DOWNLOAD_CONCURRENCY }, runWorker));

    if (runId !== this.runId) return;
    const errorMessage =
      downloadedCount < images.length
        ? "Some pictures couldn't be saved. Check the connection and this phone's free space."
        : null;
    this.progress.setState({ downloadedCount, errorMessage });
  }

  /** Starts no download until the next `downloadImages`. */
  pauseDownloads(): void {
    this.runId += 1;
    this.isPaused = true;
  }

  /** Deletes the files of all images except those in `usedKeys`. */
  async pruneImages(usedKeys: ReadonlySet<string>): Promise<void> {
    for (const fileName of [...this.fileNames]) {
      if (usedKeys.has(getMediaKeyOfFile(fileName))) continue;
      this.fileNames.delete(fileName);
      // A file that cannot be deleted is listed again at the next start.
      await this.files.deleteFile("documents", `${DIRECTORY}/${fileName}`).catch(() => undefined);
    }
  }

  private getFileUri(image: MediaImageId): string | null {
    const fileName = getFileName(image);
    if (!this.fileNames.has(fileName)) return null;
    return this.files.getUri("documents", `${DIRECTORY}/${fileName}`);
  }

  private async downloadImage(image: MediaImageId): Promise<void> {
    const fileName = getFileName(image);
    if (this.fileNames.has(fileName)) return;
    let download = this.downloadByFileName.get(fileName);
    if (!download) {
      const url = this.api.resolveUrl(getImageUrl(image));
      download = this.files
        .downloadFile(url, "documents", `${DIRECTORY}/${fileName}`)
        .then(() => void this.fileNames.add(fileName))
        .finally(() => this.downloadByFileName.delete(fileName));
      this.downloadByFileName.set(fileName, download);
    }
    return download;
  }
}
