html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a2e;
}
#app {
  display: flex;
  isolation: isolate;
}
#share-sheet {
  margin-bottom: 16px;
  border: 0;
  border-radius: 16px;
  font: 14px system-ui;
  overflow-wrap: anywhere;
}
.banners {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  flex-direction: column;
  font: 14px system-ui;
}
.banners.away {
  bottom: 0;
  z-index: 10000;
  overflow-y: auto;
  background: #0e0e1af2;
  color: white;
}
.banners article {
  margin: 8px 8px 0;
  padding: 4px;
  border-radius: 18px;
  background: #f4f4f8;
  box-shadow: 0 4px 18px #0006;
}
.banners button {
  padding: 8px 10px;
  border: 0;
  background: none;
  color: #1d4ed8;
  font: inherit;
  cursor: pointer;
}
.banners .open {
  display: grid;
  gap: 2px;
  width: 100%;
  padding-bottom: 0;
  color: #1a1a2e;
  text-align: left;
}
.banners footer {
  display: grid;
  gap: 8px;
  margin: auto 24px 32px;
  text-align: center;
}
.banners footer button {
  padding: 14px;
  border-radius: 16px;
  background: #f4f4f8;
}
