* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  --gutter: max(var(--space-lg), (100% - 68rem) / 2);
  font: var(--type-body);
  color: var(--color-ink);
  background: var(--color-page);
}
h1 {
  flex: 1;
  font: var(--type-title);
}
h2 {
  font: var(--type-heading);
}
h2 + small {
  margin-top: calc(-1 * var(--space-md));
}
b {
  font: var(--type-strong);
}
small,
label {
  display: block;
  font: var(--type-small);
  color: var(--color-inkSoft);
}
label {
  margin-bottom: var(--space-xs);
}
:focus-visible {
  outline: 2px solid var(--color-action);
  outline-offset: 2px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-xl) var(--gutter);
  border-radius: 0 0 var(--radius-sheet) var(--radius-sheet);
  color: var(--color-onNight);
  background: var(--color-night);
  img {
    width: var(--size-target);
  }
  a {
    line-height: var(--size-target);
    color: var(--color-onNightSoft);
  }
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
  gap: var(--space-xl);
  padding: var(--space-xl) var(--gutter);
}
.column {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
section {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-xl);
  border: 1px solid var(--color-line);
  border-radius: var(--radius-card);
  background: var(--color-panel);
  box-shadow: var(--shadow-card);
}
li {
  padding-block: var(--space-md);
  border-top: 1px solid var(--color-line);
  list-style: none;
  &:last-child {
    padding-bottom: 0;
  }
}

button {
  flex: auto;
  min-height: var(--size-target);
  padding-inline: var(--space-lg);
  border: 0;
  border-radius: var(--radius-pill);
  font: var(--type-strong);
  color: var(--color-action);
  background: var(--color-actionWash);
  cursor: pointer;
  &:active {
    scale: 0.97;
  }
  &.filled {
    flex: none;
    padding-inline: var(--space-xl);
    color: var(--color-onAction);
    background: var(--color-action);
  }
}
input {
  flex: 1;
  min-height: var(--size-target);
  max-width: 100%;
  padding-inline: var(--space-md);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-field);
  font: var(--type-input);
  color: inherit;
  background: var(--color-well);
}
.badge {
  padding: var(--space-xxs) var(--space-sm);
  border-radius: var(--radius-tag);
  font: var(--type-eyebrow);
  text-transform: uppercase;
  color: var(--color-caution);
  background: var(--color-cautionWash);
  &.push {
    color: var(--color-good);
    background: var(--color-goodWash);
  }
}
.problem {
  grid-column: 1 / -1;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-field);
  color: var(--color-bad);
  background: var(--color-badWash);
}
.number,
.code {
  font: var(--type-lead);
  font-variant-numeric: tabular-nums;
  user-select: all;
}

#logins li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--space-md);
  div {
    flex: 1 0 11rem;
  }
  b {
    text-transform: capitalize;
  }
}
#time {
  font: var(--type-hero);
}
#messages {
  overflow-wrap: anywhere;
  p {
    margin-top: var(--space-sm);
    white-space: pre-line;
  }
  &:empty,
  &:not(:empty) + #no-messages {
    display: none;
  }
}
#no-messages {
  flex: 1;
  align-content: center;
  padding: var(--space-xxl);
  border-radius: var(--radius-field);
  text-align: center;
  color: var(--color-inkSoft);
  background: var(--color-well);
}
