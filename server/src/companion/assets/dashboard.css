body {
  max-width: 1720px;
  margin: 0 auto;
  padding: 0 clamp(16px, 2vw, 24px);
}

footer {
  padding: 14px 0;
  text-align: center;
}

.top-bar {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px 0 16px 4px;
}

.user-name {
  flex: 1;
  overflow: hidden;
  text-align: right;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.dashboard {
  display: grid;
  grid-template: "attendance week tasks" / 280px minmax(0, 1fr) 350px;
  align-items: start;
  gap: 16px;
}

.empty-state {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: 40px 0 24px;
  text-align: center;
}

.empty-state .logo {
  width: 72px;
  height: 72px;
  margin-bottom: 16px;
}

.attendance {
  display: flex;
  flex-wrap: wrap;
  grid-area: attendance;
  gap: 12px;
}

.attendance ul {
  display: grid;
  flex: 9 1 300px;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  gap: 18px;
}

.overall {
  display: grid;
  flex: 1 1 240px;
  align-content: start;
  justify-items: start;
  gap: 4px;
  padding: 20px;
  border-radius: 24px;
  background: var(--hero);
  color: var(--on-hero);
}

.overall-percentage {
  font: 700 3.5rem/1.1 var(--display-font);
  letter-spacing: -0.025em;
}

.overall-detail {
  color: var(--on-hero-muted);
}

.overall-status {
  margin-top: 10px;
  padding: 5px 12px;
  border-radius: 16px;
  background: rgb(255 255 255 / 10%);
  color: var(--hero-success);
  font-weight: 600;
}

.overall-status.is-low {
  color: var(--hero-danger);
}

.subject-row {
  display: flex;
  align-items: center;
  gap: 14px;
}

.ring {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  font-size: 0.8125rem;
}

.ring > * {
  grid-area: 1 / 1;
}

.ring svg {
  width: 100%;
  fill: none;
  stroke: var(--soft);
  stroke-width: 5;
  stroke-linecap: round;
  transform: rotate(-90deg);
}

.ring circle + circle {
  stroke: var(--strong);
}

.advice {
  color: var(--danger);
  font-weight: 600;
}

.advice[data-status="safe"] {
  color: var(--success);
}

.advice[data-status="atLimit"] {
  color: var(--warning);
}

.advice[data-status="empty"] {
  color: var(--text-muted);
}

@media (max-width: 1339px) {
  .dashboard {
    grid-template: "week tasks" auto "attendance tasks" 1fr / minmax(0, 1fr) 350px;
  }
}

@media (max-width: 979px) {
  .dashboard {
    grid-template: "week" "tasks" "attendance" / minmax(0, 1fr);
  }
}
