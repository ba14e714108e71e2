// Plain DOM versions of what a phone's operating system draws over the app.

const BANNER_DURATION_MS = 15_000;
const SURFACE_STYLE =
  "color-scheme: light dark; background: light-dark(#fff, #352e35); color: CanvasText; font: 14px/1.4 system-ui; border: 0; border-radius: 18px; box-shadow: 0 4px 20px #0005;";

/** The newest banner covers the earlier ones. A swipe up hides it, as does a timeout. */
export function showBanner(title: string, body: string, onTap: () => void): HTMLElement {
  const banner = createElement(
    "button",
    "",
    `${SURFACE_STYLE} position: fixed; z-index: 10000; top: 8px; left: 8px; width: calc(100% - 16px); padding: 12px 16px; text-align: left; cursor: pointer;`,
  );
  banner.dataset.testid = "push-banner";
  banner.append(createElement("strong", title), createElement("div", body));
  banner.addEventListener("click", onTap);
  banner.addEventListener("pointerleave", ({ buttons }) => (banner.hidden ||= buttons > 0));
  setTimeout(() => (banner.hidden = true), BANNER_DURATION_MS);
  return document.body.appendChild(banner);
}

/** Resolves to the label of the button that closed the dialog. */
export function showDialog(message: string, buttonLabels: readonly string[]): Promise<string> {
  const dialog = createElement("dialog", "", `${SURFACE_STYLE} overflow-wrap: anywhere;`);
  const buttons = buttonLabels.map((label) => {
    const button = createElement("button", label, "margin-right: 8px; padding: 10px 16px;");
    button.addEventListener("click", () => dialog.close(label));
    return button;
  });
  dialog.append(createElement("p", message), ...buttons);
  document.body.appendChild(dialog).showModal();
  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export function addDeveloperButton(label: string, onClick: () => void): void {
  const button = createElement(
    "button",
    label,
    `${SURFACE_STYLE} position: fixed; z-index: 9000; top: 2px; left: 56px; font-size: 11px;`,
  );
  document.body.appendChild(button).addEventListener("click", onClick);
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  text: string,
  style = "",
) {
  const element = document.createElement(tag);
  element.textContent = text;
  element.style.cssText = style;
  return element;
}
