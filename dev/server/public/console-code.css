/* The variables are the console's own. */
#stand-in-sms {
  position: fixed;
  top: 1rem;
  right: 1rem;
  max-width: 22rem;
  padding: 0.75rem 1rem;
  border: 1px solid var(--outline);
  border-radius: var(--field);
  background: var(--panel);
  &::before {
    content: 'Test SMS';
    display: block;
    color: var(--action);
    font-weight: 600;
  }
}
