.date-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  appearance: none;
  cursor: pointer;
}

/* The field around it draws the calendar icon. */
.date-input::-webkit-calendar-picker-indicator {
  display: none;
}
