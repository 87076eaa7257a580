import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const getExportDirectory = () => new Directory(Paths.cache, "exports");

function deleteSharedFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** The file stays until the next export, because the receiving app can read it much later. */
async function shareTextFile({ fileName, mimeType, text }) {
  deleteSharedFiles();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

async function pickFile() {
  // Messengers and cloud drives change a file's type. Without a copy, a large file costs nothing.
  const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
  if (result.canceled) return null;
  const [{ name, size, uri }] = result.assets;
  return { name, sizeBytes: size, readText: () => new File(uri).text() };
}

export const files = { shareTextFile, deleteSharedFiles, pickFile };
