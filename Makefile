# Each task installs what it needs first.

.PHONY: help demo dev build package test bench screenshots lint format typecheck migration ci

help: ## List the tasks
	@sed -nE 's/^([a-z]+):.*## /\1:/p' Makefile | while IFS=: read -r task about; do printf '  %-12s %s\n' "$$task" "$$about"; done

demo: ## Run the whole product with a sample region and a mailbox page
	npm run demo

dev: ## Run the demo, and the app beside it with fast refresh
	npm run dev

build: ## Build the web app and the wardwave program into dist/
	npm run build

package: ## Build the tarball that operators install
	npm pack

test: ## Run every test
	npm test

bench: ## Run the benchmarks
	npm run bench

screenshots: ## Take the README's pictures again
	npm run screenshots

lint: ## Check style and the direction of imports
	npm run lint

format: ## Format the code and apply safe fixes
	npm run format

typecheck: ## Check the types
	npm run typecheck

migration: ## Write a migration for changes to packages/db/src/schema
	npm run -s setup
	npm run generate --prefix packages/db

ci: ## Run what CI runs (Debian, as root)
	bash .ci/run
