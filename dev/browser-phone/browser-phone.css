@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #000;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this supplies the padding that reads it. */
[style*='safe-area-inset-top'] {
  padding: 44px 0 34px !important;

  @media (orientation: landscape) and (max-height: 500px) {
    padding: 0 44px 21px !important;
  }
}

.camera,
.offline-page {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}

.camera {
  display: grid;
  place-items: center;
  overflow: hidden;
  background: radial-gradient(circle at 50% 40%, #3a3f45, #14161a);
}

.camera canvas {
  border-radius: 6px;
  rotate: -3deg;
}

.notification-banner {
  position: fixed;
  inset: 48px 10px auto;
  z-index: 10000;
  display: grid;
  gap: 2px;
  width: calc(100% - 20px);
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #3a3a3c;
  box-shadow: 0 8px 24px #0008;
  color: #fff;
  font: 14px/1.35 NotoSans-Regular;
  text-align: left;
  cursor: pointer;
}

.notification-banner strong {
  font: 14px/1.35 NotoSans-Bold;
}

.notification-banner [data-text]::before {
  content: attr(data-text);
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
