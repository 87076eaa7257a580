import { parseISO } from "date-fns/parseISO";

import { formatDay } from "@/jobs/work-day";

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function downloadFile({ fileName, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  createElement("a", { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

function chooseFile() {
  return new Promise((resolve) => {
    const input = createElement("input", { type: "file", oncancel: () => resolve(null) });
    input.onchange = () => {
      const [file] = input.files;
      resolve({ name: file.name, sizeBytes: file.size, readText: () => file.text() });
    };
    input.click();
  });
}

function chooseDate({ date, maximumDate }) {
  const input = createElement("input", {
    type: "date",
    required: true,
    value: formatDay(date),
    max: maximumDate ? formatDay(maximumDate) : ""
  });
  const form = createElement("form", { method: "dialog" });
  form.append(input, createElement("button", { value: "confirm", textContent: "OK" }));
  const dialog = createElement("dialog", { className: "date-picker", closedBy: "any" });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === "confirm" ? parseISO(input.value) : null);
    };
  });
}

/** Adds the browser's download, file chooser and date input. A preset answer takes precedence. */
export function createBrowserServices(services) {
  const { files, datePicker } = services;
  return {
    ...services,
    files: {
      ...files,
      pickFile: async () => (await files.pickFile()) ?? chooseFile(),
      async shareTextFile(file) {
        await files.shareTextFile(file);
        downloadFile(file);
      }
    },
    datePicker: {
      pickDate: async (options) => (await datePicker.pickDate(options)) ?? chooseDate(options)
    },
    reportError: (error) => console.error(error)
  };
}
