/** Draws the mailbox. Whatever people typed is set as text, never as markup. */

const SHOWN = 100;
const CHANNEL_NAMES = { email: "Email", sms: "SMS", push: "Push" };

const byId = (id) => document.getElementById(id);
const switches = document.querySelectorAll("fieldset input");
let state = { appUrl: "", letters: [] };
let drawing;

function fromTemplate(id, texts) {
  const item = byId(id).content.firstElementChild.cloneNode(true);
  const part = (name) => item.querySelector(`[data-part="${name}"]`);
  for (const [name, text] of Object.entries(texts)) part(name).textContent = text;
  return { item, part };
}

function copyOnPress(button, text) {
  const label = button.textContent;
  button.addEventListener("click", async () => {
    await navigator.clipboard.writeText(text);
    button.textContent = "Copied";
    setTimeout(() => button.replaceChildren(label), 1500);
  });
}

function loginItem(login) {
  const { item, part } = fromTemplate("login", login);
  part("copy").setAttribute("aria-label", `Copy ${login.email}`);
  copyOnPress(part("copy"), login.email);
  return item;
}

function letterItem({ channel, at, name, email, mobile, title, body, path, failed }) {
  const { item, part } = fromTemplate("letter", {
    channel: CHANNEL_NAMES[channel],
    to: [name, { email, sms: mobile }[channel]].filter(Boolean).join(" · "),
    time: new Date(at).toLocaleTimeString("en-GB"),
    title,
    body,
  });
  if (!failed) part("failed").remove();
  // Only a sign-in code leads nowhere in the app.
  if (path) part("link").href = state.appUrl + path;
  else copyOnPress(part("copy"), title.slice(0, 6));
  part(path ? "copy" : "link").remove();
  return item;
}

function summary(matches) {
  if (state.letters.length === 0) return "Nothing yet. Ask the app for a sign-in code to begin.";
  if (matches === 0) return "No message matches that search.";
  return matches > SHOWN ? `The latest ${SHOWN} of ${matches}. Search to find the others.` : "";
}

function drawLetters() {
  const search = byId("search").value.trim().toLowerCase();
  const matches = state.letters.filter(({ channel, name, email, title, body }) =>
    [channel, name, email, title, body].join(" ").toLowerCase().includes(search),
  );
  byId("letters").replaceChildren(...matches.slice(0, SHOWN).map(letterItem));
  byId("summary").textContent = summary(matches.length);
}

const events = new EventSource("events");
events.addEventListener("state", ({ data }) => {
  state = JSON.parse(data);
  byId("connection").textContent = "Live · demo";
  byId("app").href = state.appUrl;
  byId("logins").replaceChildren(...state.logins.map(loginItem));
  for (const box of switches) box.checked = state.failing.includes(box.name);
  drawLetters();
});
events.addEventListener("letter", ({ data }) => {
  state.letters.unshift(JSON.parse(data));
  // A wave sends hundreds at once.
  cancelAnimationFrame(drawing);
  drawing = requestAnimationFrame(drawLetters);
});
events.addEventListener("error", () => {
  byId("connection").textContent = "The demo has stopped";
});

byId("search").addEventListener("input", drawLetters);
for (const box of switches) {
  box.addEventListener("change", () => {
    const body = JSON.stringify({ channel: box.name, failing: box.checked });
    const headers = { "Content-Type": "application/json" };
    fetch("failure", { method: "PUT", headers, body }).catch(() => {
      box.checked = !box.checked;
    });
  });
}
