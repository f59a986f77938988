import { Injectable } from '@nestjs/common';
import type { Role } from '@tezgah/domain';
import { desc, eq, type SQL } from 'drizzle-orm';
import { v7 as createId } from 'uuid';
import { Database } from '../database/database.js';
import { members } from '../records/tables/business.tables.js';
import { users } from './auth.tables.js';

export interface Membership {
  id: string;
  businessId: string;
  role: Role;
  active: boolean;
}

export type User = typeof users.$inferSelect & {
  /** The active membership if there is one, otherwise a deactivated one. */
  membership: Membership | null;
};

@Injectable()
export class UserRepository {
  constructor(private readonly database: Database) {}

  findById(id: string): Promise<User | undefined> {
    return this.findUser(eq(users.id, id));
  }

  findByEmail(email: string): Promise<User | undefined> {
    return this.findUser(eq(users.email, email));
  }

  async createIfMissing(email: string): Promise<void> {
    await this.database.orm
      .insert(users)
      .values({ id: createId(), email, createdAt: new Date().toISOString() })
      .onConflictDoNothing();
  }

  async setPasswordHash(id: string, passwordHash: string): Promise<void> {
    await this.database.orm.update(users).set({ passwordHash }).where(eq(users.id, id));
  }

  private async findUser(condition: SQL): Promise<User | undefined> {
    const { id, businessId, role, active } = members;
    const [row] = await this.database.orm
      .select({ user: users, membership: { id, businessId, role, active } })
      .from(users)
      .leftJoin(members, eq(members.userId, users.id))
      .where(condition)
      .orderBy(desc(members.active))
      .limit(1);
    return row && { ...row.user, membership: row.membership };
  }
}
