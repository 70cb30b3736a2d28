:root {
  color-scheme: light dark;
  height: 100%;
  overflow: hidden;
  background: light-dark(#dcdfd8, #070908);
  font-family: Inter-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}

/* The transform keeps fixed elements, such as modals, inside the phone-sized column. */
body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  transform: translateX(0);
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

/* A phone draws no scrollbar track and no focus ring around a text field. */
#root * {
  scrollbar-width: none;
}

input[dir],
textarea[dir] {
  outline: none;
}

/* FlashList measures its rows in a loop when a covered screen has `display: none`. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  background: radial-gradient(circle at 50% 42%, #55605a, #121614 75%);
}

.picker {
  width: 272px;
  padding: 24px 24px 8px;
  border: 0;
  border-radius: 28px;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  h2 {
    margin: 0 0 16px;
    font: 18px Inter-SemiBold;
  }

  input {
    box-sizing: border-box;
    width: 100%;
    padding: 12px;
    border: 1px solid gray;
    border-radius: 10px;
    font: 18px Inter-Regular;
  }

  footer {
    margin-top: 8px;
    text-align: end;
  }

  button {
    padding: 16px;
    border: 0;
    background: none;
    color: light-dark(#1c7455, #5cc49d);
    font: 15px Inter-SemiBold;
  }
}

.control-panel {
  position: fixed;
  z-index: 10000;
  top: 0;
  right: 0;
  padding: 2px 8px;
  border-radius: 10px;
  background: Canvas;
  font-size: 12px;
  opacity: 0.6;

  &[open] {
    width: 220px;
    padding: 12px;
    opacity: 1;
  }

  summary {
    cursor: pointer;
  }

  label,
  button {
    display: grid;
    gap: 4px;
    margin-top: 12px;
  }

  input,
  select,
  button {
    padding: 6px;
    font: inherit;
  }

  @media (min-width: 1000px) {
    top: 16px;
    right: auto;
    left: calc(100% + 16px);
  }
}

/* A phone applies a switch's `thumbColor` in both states; react-native-web, only while it is off. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}
