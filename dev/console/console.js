const { appUrl, jobs, logins } = await (await fetch("/configuration")).json();

const appFrame = document.querySelector("iframe");
const jobSelect = document.querySelector("#job");
const lockScreen = document.querySelector("#lock-screen");
const launchNotification = document.querySelector("#launch-notification");

async function runAction(name) {
  const response = await fetch(`/actions/${name}`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ jobId: jobSelect.value }),
  });
  const logEntry = document.createElement("li");
  logEntry.textContent = (await response.json()).message;
  document.querySelector("#log").prepend(logEntry);
}

function launchApp(query = {}) {
  lockScreen.hidden = true;
  appFrame.src = `${appUrl}/#${new URLSearchParams(query)}`;
}

function terminateApp() {
  appFrame.src = "about:blank";
  launchNotification.hidden = true;
  lockScreen.hidden = false;
}

new EventSource("/pushes").addEventListener("message", (event) => {
  const { title, body, data } = JSON.parse(event.data);
  launchNotification.textContent = `${title}\n${body}`;
  launchNotification.value = JSON.stringify(data);
  launchNotification.hidden = false;
});

launchNotification.addEventListener("click", () => launchApp({ tap: launchNotification.value }));
document.querySelector("#launch-app").addEventListener("click", () => launchApp());
document.querySelector("#launch-from-tap").addEventListener("click", () => {
  terminateApp();
  return runAction("finishInterview");
});
for (const button of document.querySelectorAll("[data-action]")) {
  button.addEventListener("click", () => runAction(button.dataset.action));
}
for (const button of document.querySelectorAll("[data-command]")) {
  button.addEventListener("click", () =>
    appFrame.contentWindow.postMessage(button.dataset.command, appUrl),
  );
}

document.querySelector("#logins").textContent = logins
  .map(({ email, password }) => `${email.padEnd(24)}${password}`)
  .join("\n");
jobSelect.append(...jobs.map(({ id, title }) => new Option(title, id)));
launchApp();
