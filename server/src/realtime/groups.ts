/** A many-to-many relation between group names and members. */
export class Groups<Member> {
  private readonly membersByName = new Map<string, Set<Member>>();
  private readonly namesByMember = new Map<Member, Set<string>>();

  getNames(): Iterable<string> {
    return this.membersByName.keys();
  }

  getMembers(name: string): Iterable<Member> {
    return this.membersByName.get(name) ?? [];
  }

  add(name: string, member: Member): void {
    this.membersByName.set(name, (this.membersByName.get(name) ?? new Set<Member>()).add(member));
    this.namesByMember.set(member, (this.namesByMember.get(member) ?? new Set<string>()).add(name));
  }

  remove(name: string, member: Member): void {
    const members = this.membersByName.get(name);
    members?.delete(member);
    if (members?.size === 0) this.membersByName.delete(name);
    this.namesByMember.get(member)?.delete(name);
  }

  removeFromAll(member: Member): void {
    for (const name of this.namesByMember.get(member) ?? []) this.remove(name, member);
    this.namesByMember.delete(member);
  }
}
