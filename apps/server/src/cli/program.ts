/** The commands and their flags. */

import { Command } from "commander";
import manifest from "../../package.json" with { type: "json" };
import { readSettings, type Settings } from "../settings";
import { backUp, restore } from "./backup";
import { operate } from "./operate";
import type { OperationName } from "./operations";
import { describeResult } from "./plain-text";

type Work<Flags> = (settings: Settings, flags: Flags) => Promise<object>;

export function failureLine(message: string): string {
  return `wardwave: ${message.trim().replace(/\s+/g, " ")}\n`;
}

function printing<Flags>(parent: Command, name: string, about: string, work: Work<Flags>): Command {
  return parent
    .command(name)
    .description(about)
    .option("--json", "print the result as JSON")
    .action(async ({ json, ...flags }) => {
      const result = await work(readSettings(process.env), flags);
      console.log(json ? JSON.stringify(result) : describeResult(result));
    });
}

function running(name: OperationName): Work<object> {
  return (settings, input) => operate(settings, { name, input });
}

function addHospitalCommands(hospital: Command): void {
  const add = printing(hospital, "add", "add a hospital", running("addHospital"))
    .requiredOption("--name <name>", "its name")
    .requiredOption("--timezone <zone>", "its IANA timezone, such as Europe/London");
  const edit = printing(hospital, "edit", "change a hospital's details", running("changeHospital"))
    .requiredOption("--id <id>", "the hospital's id")
    .option("--name <name>", "its name")
    .option("--timezone <zone>", "its IANA timezone; shifts keep their instants");
  for (const command of [add, edit]) {
    command
      .option("--phone <number>", "the number to call about a shift")
      .option("--address <address>", "its street address");
  }
  printing(hospital, "list", "list the hospitals", running("allHospitals"));
}

function addSkillCommands(skill: Command): void {
  const add = printing(skill, "add", "add a skill", running("addSkill"));
  const rename = printing(skill, "rename", "rename a skill", running("renameSkill"));
  add.requiredOption("--name <name>", "its name");
  rename.requiredOption("--id <id>", "the skill's id").requiredOption("--name <name>", "its name");
  printing(skill, "list", "list the skills", running("allSkills"));
}

function addAdminCommands(admin: Command): void {
  const grant = printing(admin, "grant", "let someone manage a hospital", running("grantAdmin"));
  const revoke = printing(admin, "revoke", "take a hospital from them", running("revokeAdmin"));
  for (const command of [grant, revoke]) {
    command
      .requiredOption("--email <address>", "the address that they sign in with")
      .requiredOption("--hospital <id>", "the hospital's id");
  }
  grant.option("--name <name>", "their name");
  printing(admin, "list", "list the administrators", running("allAdmins"));
}

function addAccountCommands(account: Command): void {
  const unlock = printing(account, "unlock", "clear the sign-in limits", running("unlockAccount"));
  unlock.requiredOption("--email <address>", "the address that is locked out");
}

function addBackupCommands(program: Command): void {
  const write = printing(program, "backup", "write every record to a file", backUp);
  const load = printing(program, "restore", "load a backup into an empty database", restore);
  write.requiredOption("--file <path>", "the file to create");
  load.requiredOption("--file <path>", "a file from `wardwave backup`");
}

export function createProgram(): Command {
  const program = new Command("wardwave")
    .description("Finds cover for medical shifts. Settings come from environment variables.")
    .version(manifest.version)
    .configureOutput({
      outputError: (message, write) => write(failureLine(message.replace(/^error: /, ""))),
    });

  program
    .command("serve")
    .description("run the API, web app, scheduler and deliveries")
    .action(async () => {
      const settings = readSettings(process.env);
      // Loaded only now, so that the other commands start quickly.
      const { serve } = await import("./serve");
      await serve(settings);
    });
  addHospitalCommands(program.command("hospital").description("add, edit and list hospitals"));
  addSkillCommands(program.command("skill").description("add, rename and list skills"));
  addAdminCommands(program.command("admin").description("grant, revoke and list administrators"));
  addAccountCommands(program.command("account").description("unlock an account"));
  addBackupCommands(program);
  return program;
}
