// Package systemtest holds the tests that span every feature: access control and bad input for each
// operation of the contract, the purge and the export of each table, and several replicas.
// It also counts the queries of each operation, and holds the benchmarks of docs/benchmarks.md.
//
// The tests that kill a server and restart PostgreSQL need the build tag "faults", and PostgreSQL's
// server programs on this machine.
package systemtest
