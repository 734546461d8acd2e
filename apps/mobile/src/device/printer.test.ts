import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { printer } from "./printer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const output = new File(Paths.cache, "output.pdf");
    output.write(html);
    return { uri: output.uri };
  });
});

it("prints on A4", async () => {
  await printer.createPdf("<p>", "Quotation.pdf");
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

it("replaces an earlier export of the same name", async () => {
  await printer.createPdf("first", "Quotation.pdf");
  const { uri } = await printer.createPdf("second", "Quotation.pdf");
  expect(await new File(uri).text()).toBe("second");
});

it("propagates a failure to print", async () => {
  printToFileAsync.mockRejectedValue(new Error("print failed"));
  await expect(printer.createPdf("<p>", "Quotation.pdf")).rejects.toThrow("print failed");
});
