import { listExampleForms } from "@/src/screening/outbound/example-forms";
import { buildEntity } from "@/test/entities/entity-fixture";
import { findMatches } from "./screening-fixture";

test.each([
	["Harlow Mills Ltd", ["Harlow", "Harlow Mills’s", "harlow-mills"]],
	["Dr José Núñez", ["Núñez", "José Núñez’s", "jose-nunez"]],
	["Griffin", ["Griffin’s", "GRIFFIN"]],
	["", []],
])("the example forms of %j are %j", (name, expectedForms) => {
	expect(listExampleForms(name)).toEqual(expectedForms);
});

test.each(["Will Stone", "Reyes & Whitlock", "C++ (Holdings)", "Court of Appeal", "R.D."])(
	"each example form of %j is matched",
	(name) => {
		const forms = listExampleForms(name);

		expect(forms.filter((form) => findMatches(form, [buildEntity(name)]).length > 0)).toEqual(
			forms,
		);
	},
);
