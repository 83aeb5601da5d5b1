#tasks {
  grid-area: tasks;
}

#task-form {
  margin-top: 12px;
}

.task-options {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 8px;
  margin-top: 12px;
}

.task-options > :is([data-name="subjectId"], .reminder-hint, .button) {
  grid-column: 1 / -1;
}

/* The other fields appear once the task has a title. */
#task-form:has(#title:placeholder-shown:not([aria-invalid])) .task-options,
#task-form:has(#reminder [value="none"]:checked) .reminder-hint {
  display: none;
}

.task-group h3 {
  margin-top: 18px;
  font-weight: 600;
}

.task-group[data-name="overdue"] :is(h3, .due-time) {
  color: var(--danger);
}

.task-group[data-name="done"] strong {
  color: var(--text-muted);
  text-decoration: line-through;
}

.task {
  display: grid;
  grid-template-columns: 36px minmax(0, 1fr);
  padding: 10px 0;
}

.task + .task {
  border-top: 1px solid var(--border);
}

.task button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  margin-left: -10px;
  padding: 0;
  border-radius: 50%;
  outline-offset: -6px;
  background: none;
  color: transparent;
  cursor: pointer;
}

.task .icon {
  width: 24px;
  height: 24px;
  padding: 2px;
  border: 2px solid var(--text-muted);
  border-radius: 50%;
  stroke-width: 3.5;
}

.task button:hover .icon {
  border-color: var(--accent);
  color: var(--accent);
}

.task button[aria-checked="true"] .icon,
.task [aria-busy="true"] button .icon {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.task-details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 6px;
  margin-top: 2px;
}

.badge {
  overflow: hidden;
  padding: 2px 8px;
  border-radius: 10px;
  background: var(--soft);
  color: var(--strong);
  font-size: 0.75rem;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.badge.exam {
  background: var(--danger-soft);
  color: var(--danger);
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  z-index: 1;
  width: fit-content;
  margin: 0 auto;
  padding: 14px 20px;
  border-radius: 16px;
  background: var(--text);
  color: var(--background);
  font-weight: 600;
}
