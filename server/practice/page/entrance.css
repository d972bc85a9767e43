#entrance {
  display: block;
  width: 100%;
  aspect-ratio: 400 / 200;
  background: var(--tint);
}
.mortar {
  fill: none;
  stroke: var(--primary);
  opacity: 0.16;
}
.stone {
  fill: light-dark(#fff, #ddd3cf);
}
.hall {
  fill: #f8db94;
}
.wood {
  fill: #b8432a;
}
.glass {
  fill: #fdefcb;
}
.trim {
  fill: none;
  stroke: #7d2b19;
  stroke-width: 3;
}
.plant {
  fill: light-dark(#5c1a0c, #f4c7ba);
}
.pavement {
  fill: var(--outline);
}
.grille,
.buttons,
.waves {
  fill: none;
  stroke: #5c1a0c;
  stroke-width: 2.5;
  stroke-linecap: round;
}
.buttons {
  stroke-width: 5;
  stroke-dasharray: 0 10;
}
.lamp {
  fill: #b8432a;
}
.waves {
  stroke: var(--primary);
  opacity: 0;
}
.leaf {
  transform-box: fill-box;
  transform-origin: left;
}
.open .leaf {
  transform: scaleX(0.22);
}
.open .lamp {
  fill: #2e9b4e;
}
[data-call='ringing'] .waves,
[data-call='connected'] .waves {
  opacity: 1;
}

@media (prefers-reduced-motion: no-preference) {
  .leaf {
    transition: transform 0.5s ease-out;
  }
  [data-call='ringing'] .waves,
  [data-status='ringing'] svg {
    animation: pulse 0.6s infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.35;
  }
}
