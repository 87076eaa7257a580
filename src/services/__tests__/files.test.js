import { nativeDocumentPicker, nativeSharing } from "./fake-native-modules";

import { File, Paths } from "expo-file-system";

import { files } from "@/services/files";

async function shareFile(fileName, text = "") {
  await files.shareTextFile({ fileName, mimeType: "text/csv", text });
  const [uri] = nativeSharing.shareAsync.mock.lastCall;
  return new File(uri);
}

test("a shared file has its name and type", async () => {
  const file = await shareFile("ledger.csv");

  expect(file.name).toBe("ledger.csv");
  expect(nativeSharing.shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: "text/csv" });
});

test("a shared file keeps its byte order mark", async () => {
  const file = await shareFile("ledger.csv", "\uFEFF날짜");

  expect([...(await file.bytes())]).toEqual([...Buffer.from("\uFEFF날짜")]);
});

test("an export deletes the previous one", async () => {
  const previousFile = await shareFile("2026.csv");

  await shareFile("2027.csv");

  expect(previousFile.exists).toBe(false);
});

test("deleteSharedFiles deletes the last export", async () => {
  const file = await shareFile("ledger.csv");

  files.deleteSharedFiles();

  expect(file.exists).toBe(false);
});

test("a picked file can be read", async () => {
  const file = new File(Paths.document, "backup.json");
  file.create();
  file.write("{}");
  nativeDocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "backup.json", size: 2, uri: file.uri }]
  });

  const pickedFile = await files.pickFile();

  expect(pickedFile).toMatchObject({ name: "backup.json", sizeBytes: 2 });
  expect(await pickedFile.readText()).toBe("{}");
});

test("a cancelled picker gives no file", async () => {
  nativeDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});
