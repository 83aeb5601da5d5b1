body {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
}

.entry {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  width: min(980px, 100%);
  min-height: min(640px, 100vh - 32px);
  overflow: hidden;
  border-radius: 24px;
  background: var(--surface);
}

.entry-hero,
.entry-content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: clamp(20px, 4vw, 44px);
}

.entry-hero {
  background: var(--hero);
  color: var(--on-hero);
}

.entry-headline {
  margin-top: 20px;
  font: 700 2.5rem/1.1 var(--display-font);
  letter-spacing: -0.025em;
}

.entry-summary {
  max-width: 32ch;
  color: var(--on-hero-muted);
}

.entry-art {
  margin: auto 0 0 auto;
}

.entry-art .logo {
  display: block;
  width: 240px;
  height: 240px;
}

.entry-content {
  justify-content: center;
}

.entry-content form {
  display: grid;
  gap: 16px;
}

.entry-content .button {
  min-height: 52px;
}

form + .button {
  margin-top: -6px;
}

.steps {
  display: grid;
  gap: 10px;
  counter-reset: step;
}

.steps li::before {
  content: counter(step);
  counter-increment: step;
  display: inline-grid;
  place-items: center;
  width: 26px;
  height: 26px;
  margin-right: 10px;
  border-radius: 50%;
  background: var(--accent-soft);
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
}

#code {
  height: 64px;
  font: 700 1.75rem var(--display-font);
  letter-spacing: 0.1em;
  text-align: center;
  text-transform: uppercase;
}

#code::placeholder {
  opacity: 0.5;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0 2px;
  accent-color: var(--accent);
}

.choice .small {
  display: block;
}

.scanner {
  position: relative;
  overflow: hidden;
  border-radius: 20px;
  background: var(--hero);
}

/* Mirrored, so that the phone moves on screen as it does in the hand. */
.scanner video {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: cover;
  transform: scaleX(-1);
}

.scanner::after {
  content: "";
  position: absolute;
  top: 10%;
  left: 50%;
  height: 80%;
  aspect-ratio: 1;
  border: 3px solid var(--on-hero);
  border-radius: 20px;
  box-shadow: 0 0 0 200px rgb(0 0 0 / 35%);
  transform: translateX(-50%);
}

.approval {
  display: grid;
  justify-items: center;
  padding: 44px 20px 36px;
  border-radius: 20px;
  background: var(--background);
}

.approval-icon {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin-bottom: 24px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  box-shadow: 0 0 0 8px var(--accent-soft);
}

.approval-icon .icon {
  width: 40px;
  height: 40px;
  stroke-width: 1.5;
}

@media (prefers-reduced-motion: no-preference) {
  .approval-icon {
    animation: pulse 1s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    box-shadow: 0 0 0 16px var(--accent-soft);
  }
}

@media (max-width: 791px) {
  .entry {
    min-height: 0;
  }
  .entry-art,
  .entry-headline {
    display: none;
  }
}
