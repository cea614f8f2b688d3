import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { type Download, PermissionDenied } from '../services';

/** File systems take 255 bytes, and a character may be four. */
const MAX_NAME_CHARACTERS = 60;

const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

/** Someone else chose the name, so it must not lead out of the folder. */
function safeName(name: string): string {
  const plain = Array.from(name.replaceAll(/[^\p{L}\p{M}\p{N} ()._-]/gu, '_'));
  return plain.slice(-MAX_NAME_CHARACTERS).join('').replace(/^\.*$/, 'File');
}

export async function readBytes(uri: string, start: number, length: number): Promise<Uint8Array> {
  const file = new File(uri);
  if (start >= file.size) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.min(length, file.size - start));
  } finally {
    handle.close();
  }
}

export function writeBytes(bytes: Uint8Array): string {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(bytes);
  return file.uri;
}

export function release(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export async function save({ uri, headers, name, isForLibrary }: Download): Promise<void> {
  if (isForLibrary && !(await requestPermissionsAsync(true, [])).granted)
    throw new PermissionDenied('library');

  downloads().create({ idempotent: true });
  const file = new File(downloads(), safeName(name));
  release(file.uri);
  if (uri.startsWith('file:')) await new File(uri).copy(file);
  else await File.downloadFileAsync(uri, file, { headers });

  // The library refuses some formats, and a name without an extension.
  const isInLibrary =
    isForLibrary &&
    (await Asset.create(file.uri).then(
      () => true,
      () => false,
    ));
  // The app that gets a shared file may read it later, so that one stays.
  if (isInLibrary) release(file.uri);
  else await shareAsync(file.uri);
}

export function forgetDownloads(): void {
  if (downloads().exists) downloads().delete();
}
