import type {PropsWithChildren, ReactElement} from 'react';

export function Card({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
