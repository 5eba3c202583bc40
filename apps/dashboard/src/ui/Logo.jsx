import { LOGO } from "@flankline/core/design";

/** The Flankline mark on its accent square. */
export function Logo({ size }) {
  return (
    <svg
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}
      aria-hidden="true"
    >
      <rect
        width={LOGO.size}
        height={LOGO.size}
        rx={LOGO.cornerRadius}
        fill="var(--color-accent)"
      />
      <path
        d={LOGO.linePath}
        fill="none"
        stroke="var(--color-on-accent)"
        strokeWidth={LOGO.lineWidth}
        strokeLinecap="round"
      />
      {LOGO.dots.map(([x, y]) => (
        <circle
          key={x}
          cx={x}
          cy={y}
          r={LOGO.dotRadius}
          fill="var(--color-on-accent)"
        />
      ))}
    </svg>
  );
}
