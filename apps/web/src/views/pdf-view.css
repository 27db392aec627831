.pdf-pages {
  position: absolute;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  scrollbar-gutter: stable both-edges;
  scrollbar-width: thin;
  padding: 12px 6px;
}

.pdf-page {
  margin: 0 auto;
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
}

.pdf-page + .pdf-page {
  margin-top: 12px;
}

.pdf-page canvas {
  display: block;
  width: 100%;
  height: 100%;
}
