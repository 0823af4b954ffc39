const REFRESH_INTERVAL_MS = 5_000;

const liveBlocks = document.querySelectorAll('[data-live]');

// Only the live blocks are replaced, so a half-typed form keeps its text and focus.
async function refreshLiveBlocks() {
  const response = await fetch(window.location.href);
  if (!response.ok || response.redirected) {
    return;
  }
  const newBlocks = new DOMParser().parseFromString(await response.text(), 'text/html').querySelectorAll('[data-live]');
  liveBlocks.forEach((block, index) => {
    if (newBlocks[index] && !newBlocks[index].isEqualNode(block)) {
      block.replaceChildren(...newBlocks[index].childNodes);
    }
  });
}

if (liveBlocks.length > 0) {
  setInterval(() => !document.hidden && refreshLiveBlocks(), REFRESH_INTERVAL_MS);
}
