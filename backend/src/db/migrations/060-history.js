// An imported selection may name a league that no match data covers.
export default [`alter table selections add column league_name text`];
