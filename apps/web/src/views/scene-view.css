/*
 * An inactive screen leaves the Tab order but keeps its layout. Under React Navigation's
 * `display: none`, a list measures each row as 0 high, so it renders them all and loads more pages.
 */
#root [aria-hidden='true']:has(.scene-view) {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}

.scene-view {
  display: contents;
}
