export interface PollOption {
  /** Its place in the poll as created, which a vote names. */
  index: number;
  text: string;
  percent: number;
  isChosen: boolean;
  /** Chosen, but the server has not confirmed it. */
  isPending: boolean;
  isCorrect: boolean;
}

export interface Poll {
  kind: 'poll';
  question: string;
  /** In the order to show them. */
  options: PollOption[];
  voterCount: number;
  isAnonymous: boolean;
  isQuiz: boolean;
  isClosed: boolean;
  /** Its maker has limited who may vote, and the user is not among them. */
  isRestricted: boolean;
  allowsMany: boolean;
  showsResults: boolean;
  canVote: boolean;
  canRetract: boolean;
  /** A quiz's, once it has been answered. */
  explanation?: string;
}

export interface NewPoll {
  question: string;
  options: string[];
  isAnonymous: boolean;
  allowsMany: boolean;
  /** Makes it a quiz. */
  correctIndex?: number;
}
