// Every page also works without this script.

/** Opens the share sheet, or copies the link in a browser that has none. */
async function sharePass(event) {
  const link = event.currentTarget;
  event.preventDefault();
  try {
    if (navigator.share) {
      await navigator.share({text: link.dataset.shareText, url: link.href});
    } else {
      await navigator.clipboard.writeText(link.href);
      link.textContent = link.dataset.copiedLabel;
    }
  } catch (error) {
    if (error.name !== 'AbortError') {
      window.location.assign(link.href);
    }
  }
}

const REPEAT_INTERVAL_MS = 3000;
let lastSubmitTime = -Infinity;

/** Drops the second submit of a double tap, which would find a sign-in link already consumed. */
function preventRepeatedSubmit(event) {
  if (event.timeStamp - lastSubmitTime < REPEAT_INTERVAL_MS) {
    event.preventDefault();
  } else {
    lastSubmitTime = event.timeStamp;
  }
}

document.getElementById('share-pass')?.addEventListener('click', sharePass);
document.addEventListener('submit', preventRepeatedSubmit);
