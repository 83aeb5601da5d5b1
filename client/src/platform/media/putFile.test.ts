import { File, Paths, UploadType } from "expo-file-system";
import { putFile } from "./putFile";

const file = new File(Paths.cache, "photo.jpg");
const request = {
  url: "http://127.0.0.1/media/photo-1",
  fileUri: file.uri,
  headers: { Authorization: "Bearer token" },
};

beforeAll(() => file.write("bytes"));

it("sends the file as the binary body of a PUT", async () => {
  const upload = jest.spyOn(File.prototype, "upload");

  await putFile(request);

  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      httpMethod: "PUT",
      uploadType: UploadType.BINARY_CONTENT,
      headers: request.headers,
    }),
  );
});

it("reports progress as a fraction", async () => {
  const onProgress = jest.fn();

  await putFile({ ...request, onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it("resolves to the status and body of a refusal", async () => {
  const response = { status: 413, body: "too large", headers: {} };
  jest.spyOn(File.prototype, "upload").mockResolvedValueOnce(response);

  expect(await putFile(request)).toMatchObject({ status: 413, body: "too large" });
});
