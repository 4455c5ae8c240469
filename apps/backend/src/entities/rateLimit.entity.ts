import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The table layout that rate-limiter-flexible reads and writes. */
@Entity('rate_limits')
export class RateLimitEntity {
  @PrimaryColumn('varchar', { length: 255 })
  key!: string;

  @Column('integer', { default: 0 })
  points!: number;

  /** The end of the window, in milliseconds since the epoch. */
  @Column('bigint', { nullable: true })
  expire!: number | null;
}
