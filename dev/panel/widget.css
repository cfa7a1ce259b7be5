.widgets {
  display: grid;
  gap: 10px;
}

.widget {
  display: flex;
  gap: 12px;
  height: 158px;
  padding: 15px;
  border: 1px solid color-mix(in srgb, var(--accent) 35%, transparent);
  border-radius: 22px;
  background:
    radial-gradient(
      circle at calc(100% - 40px) 20px,
      color-mix(in srgb, var(--accent) 22%, transparent) 62px,
      transparent 63px
    ),
    light-dark(#fff, #222742);
  color: light-dark(#1a1c2e, #f8fafc);

  & small {
    color: light-dark(#5b6478, #94a3b8);
    font-size: 12px;
  }

  & :is(b, small) {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.widget-small {
  width: 158px;
}

.widget-message {
  align-items: center;
  justify-content: center;
  text-align: center;
}

.widget-summary {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: start;
  gap: 2px;
  container-type: inline-size;
}

.widget-title {
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.widget-total {
  letter-spacing: -0.03em;
}

.widget-difference {
  padding: 3px 8px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 15%, transparent);
  font-size: 12px;

  &[data-direction='down'] {
    color: light-dark(#046c4e, #34d399);
  }

  &[data-direction='up'] {
    color: light-dark(#b91c1c, #fb7185);
  }
}

.widget-footer {
  margin-top: auto;
}

.widget-next-charge {
  display: grid;
  grid-template-columns: minmax(0, auto) max-content;
  gap: 4px;
}

.widget-charges {
  display: grid;
  flex: 1.2;
  grid-template-rows: repeat(3, 1fr);
  gap: 12px;
}

.widget-charge {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  column-gap: 6px;
  padding-left: 8px;
  border-left: 4px solid;

  & > :last-child {
    grid-area: 1 / 2 / 3;
  }
}
