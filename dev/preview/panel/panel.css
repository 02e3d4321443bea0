* {
  box-sizing: border-box;
}
body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  padding: 0 24px;
  background: #34323d;
  color: #f3f1f7;
  font:
    14px/1.4 Outfit-Regular,
    sans-serif;
}
iframe {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 10px solid #08080f;
  border-radius: 44px;
  background: #1a1a2e;
}
#panel {
  flex: 1;
  max-width: 860px;
  height: 100%;
  padding: 16px 0;
  overflow-y: auto;
}
#panel .sections {
  columns: 340px;
  column-gap: 12px;
}
h1,
h2,
strong {
  margin: 0;
  font-family: Outfit-Bold, sans-serif;
  font-weight: normal;
}
h1 {
  font-size: 22px;
}
h2 {
  color: #e6c988;
  font-size: 15px;
}
p,
small,
legend {
  margin: 0;
  padding: 0;
  color: #c9c7d4;
}
header {
  margin-bottom: 12px;
}
section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 16px;
  background: #23222c;
  break-inside: avoid;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 4px;
}
button,
textarea,
select {
  min-height: 32px;
  padding: 4px 12px;
  border: 1px solid #6d6a7c;
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}
button:enabled {
  cursor: pointer;
}
button:enabled:hover {
  border-color: #d4b06a;
}
button:disabled {
  opacity: 0.45;
}
button[aria-pressed='true'] {
  border-color: #d4b06a;
  background: #d4b06a;
  color: #1a1a2e;
}
.login {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}
.login small {
  display: block;
}
.login button {
  flex: none;
}
details form {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
}
textarea,
input {
  width: 100%;
}
.message {
  margin-top: 6px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.message a {
  display: block;
  color: #e6c988;
}
@media (max-width: 820px) {
  body {
    padding: 0;
  }
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  #panel {
    display: none;
  }
}
