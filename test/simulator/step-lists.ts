import fc from 'fast-check';

/** The run of steps that shrinking tries to leave out next. */
interface Cut {
	length: number;
	start: number;
}

function* withoutEachCut<Step>(steps: Step[], first: Cut) {
	for (let { length, start } = first; length > 0; length >>= 1, start = 0) {
		for (; start < steps.length; start += length) {
			yield new fc.Value(steps.toSpliced(start, length), { length, start });
		}
	}
}

/**
 * Shrinks in one sweep of ever shorter cuts. fast-check's own arrays start over after each cut that
 * works, which takes minutes when every try is a whole history.
 */
export class StepLists<Step> extends fc.Arbitrary<Step[]> {
	constructor(private readonly lists: fc.Arbitrary<Step[]>) {
		super();
	}

	generate(random: fc.Random) {
		const { value } = this.lists.generate(random, undefined);
		return new fc.Value(value, { length: Math.ceil(value.length / 2), start: 0 });
	}

	canShrinkWithoutContext(_value: unknown): _value is Step[] {
		return false;
	}

	shrink(steps: Step[], cut: unknown) {
		return fc.stream(withoutEachCut(steps, cut as Cut));
	}
}
