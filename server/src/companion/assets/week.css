/* weekCss.ts defines the variables that position the blocks and the line at the current time. */

.week {
  --hour-height: 78px;
  --heading-height: 48px;
  grid-area: week;
}

.week header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 12px;
}

.week nav {
  display: flex;
  gap: 8px;
}

.week .empty-state {
  min-height: 420px;
}

.week-grid {
  display: flex;
  overflow-x: auto;
}

.hours {
  flex: none;
  padding: calc(var(--heading-height) - 8px) 10px 0 0;
  font-size: 0.75rem;
  text-align: right;
}

.hours p {
  height: var(--hour-height);
}

.day {
  flex: var(--lane-count) 0 calc(20px + 64px * var(--lane-count));
  min-width: 0;
}

.day h3 {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  height: var(--heading-height);
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
}

.day h3 span {
  display: grid;
  place-items: center;
  min-width: 30px;
  height: 30px;
  border-radius: 15px;
  color: var(--text);
  font: 700 1rem var(--display-font);
}

.day[aria-current] h3 span {
  background: var(--accent);
  color: var(--on-accent);
}

.day ul {
  position: relative;
  height: calc(var(--hour-count) * var(--hour-height));
  overflow: hidden;
  background: linear-gradient(var(--border) 1px, transparent 1px) 0 0 / 100% var(--hour-height);
}

.day[aria-current] ul::after {
  content: "";
  position: absolute;
  inset: calc(var(--now) * var(--hour-height)) 0 auto;
  height: 2px;
  background: var(--danger);
}

.holiday {
  position: absolute;
  inset: 3px 2px 0;
  padding: 16px 8px;
  border-radius: 12px;
  background: var(--background);
  color: var(--text-muted);
  font-weight: 600;
  text-align: center;
}

.block {
  position: absolute;
  top: calc(var(--start) * var(--hour-height) + 3px);
  left: calc(100% * var(--lane-index) / var(--lane-count) + 2px);
  width: calc(100% / var(--lane-count) - 4px);
  height: calc((var(--end) - var(--start)) * var(--hour-height) - 5px);
  padding: 6px 8px;
  overflow: hidden;
  container-type: size;
  border-radius: 12px;
  background: var(--soft);
  color: var(--strong);
  font-size: 0.75rem;
  line-height: 1.25;
}

.block strong {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.8125rem;
  overflow-wrap: normal;
  text-overflow: ellipsis;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.block p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.block:has(.mark) .block-room {
  margin-right: 18px;
}

@container (min-height: 96px) {
  .block strong {
    -webkit-line-clamp: 4;
  }
}

@container (max-height: 60px) {
  .block strong {
    -webkit-line-clamp: 1;
  }
}

@container (max-height: 44px) {
  .block-time {
    display: none;
  }
}

@container (max-height: 28px) {
  .block-room {
    display: none;
  }
  .block:has(.mark) strong {
    margin-right: 18px;
  }
}

.mark {
  position: absolute;
  right: 6px;
  bottom: 6px;
  display: grid;
  place-items: center;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--text-muted);
  color: var(--surface);
}

.mark[data-value="went"] {
  background: var(--success);
}

.mark[data-value="bunked"] {
  background: var(--danger);
}

.mark .icon {
  width: 13px;
  height: 13px;
  stroke-width: 3.5;
}
