function addToSet<Key, Value>(setsByKey: Map<Key, Set<Value>>, key: Key, value: Value): void {
  setsByKey.set(key, (setsByKey.get(key) ?? new Set<Value>()).add(value));
}

function deleteFromSet<Key, Value>(setsByKey: Map<Key, Set<Value>>, key: Key, value: Value): void {
  const values = setsByKey.get(key);
  values?.delete(value);
  if (values?.size === 0) setsByKey.delete(key);
}

/** A many-to-many relation between group names and members. */
export class Groups<Member> {
  private readonly membersByName = new Map<string, Set<Member>>();
  private readonly namesByMember = new Map<Member, Set<string>>();

  hasMembers(name: string): boolean {
    return this.membersByName.has(name);
  }

  getMembers(name: string): Iterable<Member> {
    return this.membersByName.get(name) ?? [];
  }

  getNamesOf(member: Member): Iterable<string> {
    return this.namesByMember.get(member) ?? [];
  }

  add(name: string, member: Member): void {
    addToSet(this.membersByName, name, member);
    addToSet(this.namesByMember, member, name);
  }

  remove(name: string, member: Member): void {
    deleteFromSet(this.membersByName, name, member);
    deleteFromSet(this.namesByMember, member, name);
  }
}
