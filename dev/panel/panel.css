@import '../fonts.css';
@import './phone-frame.css';
@import './controls.css';
@import './cards.css';

:root {
  --page: #15171a;
  --card: #202327;
  --inset: #101214;
  --control: #31353b;
  --text: #f2f3f5;
  --secondary-text: #aeb4bd;
  --accent: #62c268;
  --danger: #ff9494;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font: 14px/1.35 NotoSans-Regular;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
strong {
  font-family: NotoSans-Medium;
  font-weight: normal;
}

h1 {
  font-size: 20px;
}

h2 {
  color: var(--secondary-text);
  font-size: 12px;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

h3 {
  margin-bottom: 8px;
  font-size: 15px;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 28px;
  max-width: 1440px;
  margin: auto;
  padding: 20px 24px;
}

.panel {
  flex: 1 1 340px;
  min-width: 0;
}

.panel > header {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  margin-bottom: 8px;
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  gap: 16px;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.section-heading {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 32px;
}

.section-heading h2 {
  flex: 1;
}

.error {
  position: fixed;
  right: 24px;
  bottom: 24px;
  z-index: 1;
  padding: 12px 16px;
  border-radius: 10px;
  background: #c62828;
}

.hint,
small,
dt,
summary,
time {
  color: var(--secondary-text);
  font-size: 12px;
}
