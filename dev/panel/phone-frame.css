.phone {
  flex: none;
  width: calc(395px * var(--scale));
  height: calc(832px * var(--scale));
}

@media (min-width: 830px) {
  .phone {
    position: sticky;
    top: 20px;
  }
}

.phone-screen {
  position: relative;
  width: 395px;
  height: 832px;
  overflow: hidden;
  border: 10px solid #050505;
  border-radius: 52px;
  background: #000;
  box-shadow:
    0 0 0 2px #4a4f57,
    0 20px 50px #0009;
  scale: var(--scale);
  transform-origin: top left;
}

.phone-screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 16px;
  background: linear-gradient(160deg, #1f3a3d, #171a2c);
}

/* The difference blend keeps both bars legible over either app theme. */
.status-bar,
.home-bar {
  position: absolute;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  justify-content: space-between;
  align-items: center;
  height: 44px;
  padding: 2px 30px 0;
  color: #fff;
  font-family: NotoSans-Medium;
}

.home-bar {
  inset: auto 120px 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}
