const WIDTH = 720;
const HEIGHT = 480;

const SAMPLE_DOCUMENT_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="sans-serif">
    <rect width="720" height="480" fill="#5E442E"/>
    <g transform="rotate(-2 360 240)">
      <rect x="40" y="40" width="640" height="400" rx="22" fill="#E8F0DE"/>
      <path d="M40 110V62a22 22 0 0 1 22-22h596a22 22 0 0 1 22 22v48z" fill="#2F6B46"/>
      <text x="72" y="85" font-size="26" font-weight="bold" fill="#E8F0DE">DOCUMENTO DE EXEMPLO</text>
      <rect x="72" y="142" width="200" height="266" rx="10" fill="#C4D4BE"/>
      <circle cx="172" cy="246" r="52" fill="#425448"/>
      <path d="M84 408a88 96 0 0 1 176 0z" fill="#425448"/>
      <g stroke-linecap="round">
        <path d="M312 156h80M312 224h80M312 292h80M312 360h80" stroke="#96AC94" stroke-width="10"/>
        <path d="M316 180h320M316 248h200M316 316h260M316 384h170" stroke="#425448" stroke-width="18"/>
      </g>
    </g>
  </svg>`;

async function drawSampleDocument() {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(SAMPLE_DOCUMENT_SVG.trim())}`;
  await image.decode();
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  canvas.getContext('2d').drawImage(image, 0, 0);
  const file = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { photo: { uri: URL.createObjectURL(file), file } };
}

/** Returns a drawn document. Set `localStorage['dev.photoPermission']` to `denied` to refuse the camera. */
export const fakePhotoPicker = {
  takePhoto: async () =>
    localStorage.getItem('dev.photoPermission') === 'denied' ? { failure: 'denied' } : drawSampleDocument(),
  choosePhoto: drawSampleDocument,
  openSettings: async () => localStorage.removeItem('dev.photoPermission'),
};
